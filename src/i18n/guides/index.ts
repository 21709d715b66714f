export { searchTopics, type FoundTopic } from './search';
export { topicsFor, type Topic, type TopicId } from './topics';
