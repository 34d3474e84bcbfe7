export const PROJECT_ID = 'demo-klubbslag';

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  standIns: 8090,
  smtp: 2525,
  // The Firebase CLI's own.
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};
