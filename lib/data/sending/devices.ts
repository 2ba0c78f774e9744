export type SendingDevices = object;
