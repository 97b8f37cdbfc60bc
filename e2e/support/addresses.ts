export const API_PORT = process.env.E2E_API_PORT ?? '8180';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
