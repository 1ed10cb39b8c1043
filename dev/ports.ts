export const DEFAULT_PORT_BASE = 7300;

/** The address on which every development server listens. */
export const LOOPBACK_HOST = '127.0.0.1';

export interface Ports {
  web: number;
  auth: number;
  firestore: number;
  functions: number;
  hub: number;
  logging: number;
  firestoreWebsocket: number;
  eventarc: number;
  tasks: number;
  benchWeb: number;
}

/** Derives the port of every development server from `portBase`. */
export function getPorts(portBase: number = DEFAULT_PORT_BASE): Ports {
  return {
    web: portBase,
    auth: portBase + 1,
    firestore: portBase + 2,
    functions: portBase + 3,
    hub: portBase + 4,
    logging: portBase + 5,
    firestoreWebsocket: portBase + 6,
    eventarc: portBase + 7,
    tasks: portBase + 8,
    benchWeb: portBase + 9,
  };
}
