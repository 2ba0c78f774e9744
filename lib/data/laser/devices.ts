export type LaserDevices = object;
