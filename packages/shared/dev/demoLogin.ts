export const DEMO_LOGIN = {
  email: 'demo@tsuyanote.test',
  password: 'glossy-almond',
};
