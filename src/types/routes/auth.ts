/** What the link in a mail fills in. */
export type CodeLink = { email?: string; code?: string } | undefined;

export type AuthParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  ConfirmSignUp: CodeLink;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: CodeLink;
  AcceptInvitation: CodeLink;
  CreateOrganisation: undefined;
};
