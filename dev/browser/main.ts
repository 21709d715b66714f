import { startApp } from '../../web/start-app';
import { joinLocalGateway } from './push-channel';

startApp({ pushChannel: joinLocalGateway() });
