/** What is sent towards a closed app: ids, and nothing personal. */
export interface PushMessage {
  user_id: string;
  visit_id: string;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}
