/** Where records live in CloudKit. The app and the helper must agree, and neither may change. */
export const ZONE_NAME = 'Todos';
export const RECORD_TYPE = 'Item';
