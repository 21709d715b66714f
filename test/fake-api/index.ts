export { startFakeApi, type FakeApi } from './fake-api';
export { anInvitation, aUser, aVisit, headOffice } from './samples';
export { Refusal } from './scripted-http';
