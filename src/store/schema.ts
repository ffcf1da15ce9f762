import type { Row, Store, TablesSchema, Values, ValuesSchema } from 'tinybase/with-schemas';

/** Adding a table, cell or value needs no new version. Renaming or retyping one does, with a migration. */
export const STORE_FORMAT_VERSION = 1;

/** Timestamps are milliseconds since the Unix epoch. */
export const TABLES_SCHEMA = {
  /** Keyed by project id. An index of the project directories, written only by the project repository. */
  projects: {
    name: { type: 'string', default: '' },
    description: { type: 'string', default: '' },
    namespace: { type: 'string', default: '' },
    storage: { enum: ['device', 'cloud'], default: 'device' },
    createdAt: { type: 'number', default: 0 },
    modifiedAt: { type: 'number', default: 0 },
    deletedAt: { type: 'number' },
    packUuid: { type: 'string' },
    iconPackId: { type: 'string' },
    iconKey: { type: 'string' },
    labId: { type: 'string' },
    thumbnailSavedAt: { type: 'number' },
    conflictCopyCount: { type: 'number', default: 0 },
    lastExportVersion: { type: 'string' },
    lastExportContentHash: { type: 'string' },
  },
  /** Keyed by project id. Tabs are file paths. */
  editorSessions: {
    openTabs: { type: 'array', default: [] },
    activeTab: { type: 'string' },
    secondaryTab: { type: 'string' },
    splitEnabled: { type: 'boolean', default: false },
    splitRatio: { type: 'number', default: 0.5 },
  },
  /** Keyed by Lab id. A Lab without a row has not been started. */
  labProgress: {
    state: { enum: ['notStarted', 'inProgress', 'completed'], default: 'notStarted' },
    stepIndex: { type: 'number', default: 0 },
    passedStepCount: { type: 'number', default: 0 },
    hintsUsed: { type: 'number', default: 0 },
    fixed: { type: 'boolean', default: false },
    fixedStepIndexes: { type: 'array', default: [] },
    updatedAt: { type: 'number', default: 0 },
  },
  /** Keyed by a random id. */
  builderRuns: {
    projectId: { type: 'string', default: '' },
    kind: { enum: ['house', 'chest', 'demolition', 'image'], default: 'house' },
    buildName: { type: 'string', default: '' },
    outputPath: { type: 'string', default: '' },
    checksums: { type: 'object', default: {} },
    createdAt: { type: 'number', default: 0 },
  },
} as const satisfies TablesSchema;

const PREFERENCES_SCHEMA = {
  /** A locale code, or `system`. */
  language: { type: 'string', default: 'system' },
  theme: { enum: ['system', 'light', 'dark'], default: 'system' },
  /** From 1 to 12. */
  backdropId: { type: 'number', default: 1 },
  /** An index into the character's looks. */
  characterLook: { type: 'number', default: 0 },
  editorFontSize: { type: 'number', default: 15 },
  softWrap: { type: 'boolean', default: true },
  usageConsent: { enum: ['unasked', 'granted', 'denied'], default: 'unasked' },
} as const satisfies ValuesSchema;

export const VALUES_SCHEMA = {
  ...PREFERENCES_SCHEMA,
  /** The last entitlement that the backend signed, as a compact JWS. Verify it before use. */
  signedEntitlement: { type: 'string' },
} as const satisfies ValuesSchema;

export type Schemas = [typeof TABLES_SCHEMA, typeof VALUES_SCHEMA];
export type AppStore = Store<Schemas>;
export type TableId = keyof typeof TABLES_SCHEMA;
export type StoreRow<Table extends TableId> = Row<typeof TABLES_SCHEMA, Table>;
export type Preferences = Values<typeof PREFERENCES_SCHEMA>;
