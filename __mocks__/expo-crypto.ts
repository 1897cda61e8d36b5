// jest-expo's mock of the native module returns undefined from randomUUID.
export { randomUUID } from 'node:crypto';
