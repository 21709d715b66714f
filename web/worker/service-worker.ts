import { passClicksToTab } from './notification-clicks';
import { openWithoutNetwork } from './offline';
import { takeOverWhenSafe } from './releases';

openWithoutNetwork();
takeOverWhenSafe();
passClicksToTab();
