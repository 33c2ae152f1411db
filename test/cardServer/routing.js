/** The card server answers for `https://<host>/<path>` at `${CARD_SERVER_PATH}/<host>/<path>`. */
export const CARD_SERVER_PATH = '/card-server';

/** A browser cannot set User-Agent, so the app's value travels in this header. */
export const FORWARDED_USER_AGENT_HEADER = 'X-Forwarded-User-Agent';
