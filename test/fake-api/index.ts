export { startFakeApi, type FakeApi } from './fake-api';
export { aUser, aVisit, headOffice } from './samples';
export { Refusal } from './scripted-http';
