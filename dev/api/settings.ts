export const DEV_API_PORT = 4000;
export const TEST_LOGIN = { email: 'test@example.com', password: 'paperpeti' };
