/** A tab asks a waiting worker whether both come from one release. */
export interface ReleaseQuestion {
  type: 'same-release';
  /** The address of the tab's entry script, which holds a hash of the release. */
  script: string;
}
