export type AuthParams = {
  SignIn: undefined;
  CreateOrganisation: undefined;
};
