import { openWithoutNetwork } from './offline';
import { takeOverWhenSafe } from './releases';

openWithoutNetwork();
takeOverWhenSafe();
