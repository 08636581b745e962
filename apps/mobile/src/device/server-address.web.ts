/** The server that served the page. */
export const SERVER_ADDRESS = '';

export const COOKIES: RequestCredentials = 'same-origin';
