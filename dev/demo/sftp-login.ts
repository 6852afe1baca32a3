import { utils, type AuthContext, type AuthenticationType, type PublicKeyAuthContext } from 'ssh2';

export interface SftpLoginConfig {
  username: string;
  password: string;
  /** Lines in the format of `authorized_keys`. */
  authorizedKeys?: string[];
  /** Requires both an authorized key and the password. */
  requiresKeyAndPassword?: boolean;
  /** Asked for by keyboard-interactive, after the key or password. */
  oneTimeCode?: string;
}

function isAuthorizedKey(context: PublicKeyAuthContext, authorizedKeys: string[]): boolean {
  return authorizedKeys.some((line) => {
    const key = utils.parseKey(line);
    if (key instanceof Error || !key.getPublicSSH().equals(context.key.data)) return false;
    const { blob, signature, hashAlgo } = context;
    return !blob || !signature || key.verify(blob, signature, hashAlgo) === true;
  });
}

/** Returns the `authentication` listener of one connection. */
export function createLoginHandler(config: SftpLoginConfig): (context: AuthContext) => void {
  // A step is complete when any one of its methods has succeeded.
  const steps: AuthenticationType[][] = config.requiresKeyAndPassword
    ? [['publickey'], ['password']]
    : [['publickey', 'password']];
  if (config.oneTimeCode !== undefined) steps.push(['keyboard-interactive']);

  function finishStep(context: AuthContext, isAccepted: boolean): void {
    if (isAccepted) steps.shift();
    if (steps.length === 0) context.accept();
    else context.reject(steps[0], isAccepted);
  }

  return (context) => {
    if (context.username !== config.username || !steps[0].includes(context.method)) {
      finishStep(context, false);
    } else if (context.method === 'password') {
      finishStep(context, context.password === config.password);
    } else if (context.method === 'publickey') {
      const isAuthorized = isAuthorizedKey(context, config.authorizedKeys ?? []);
      // A request without a signature only asks whether the key would be accepted.
      if (isAuthorized && !context.signature) context.accept();
      else finishStep(context, isAuthorized);
    } else if (context.method === 'keyboard-interactive') {
      context.prompt([{ prompt: 'Verification code: ', echo: false }], (answers) =>
        finishStep(context, answers[0] === config.oneTimeCode),
      );
    }
  };
}
