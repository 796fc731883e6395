const randomWord = () => Math.random().toString(36).slice(2);

/** New on each run, so that no password is written down outside `dev/`. */
export const makeUpPassword = () => `${randomWord()} ${randomWord()}`;

export const makeUpLogin = (name: string) => ({
  email: `${name}@example.com`,
  password: makeUpPassword(),
});
