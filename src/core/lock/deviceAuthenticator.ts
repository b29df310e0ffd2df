// SCAFFOLD
export interface DeviceAuthenticator {}
