export interface TableNote {
  /** What it holds on visitors. `erased` needs a `personalData` hook in its feature. */
  visitors: 'nothing' | 'erased' | 'digests' | 'kept';
  /** Left out for a table that stays out of an account's export. */
  exported?: {
    /** A unique order within the account, which an index gives. */
    order: string[];
    /** Where it has no `accountId`: its column, and the account's table whose id that is. */
    through?: [column: string, parent: string];
    /** Where it holds a secret: the only columns that may leave, those of `order` among them. */
    only?: string[];
    /** The columns that hold JSON. */
    json?: string[];
  };
}

/** Every table. A test fails while one is missing, so that none is added without a thought for privacy. */
export const CATALOGUE: Record<string, TableNote> = {
  people: {
    visitors: 'erased',
    exported: { order: ['detailsAt', 'id'], json: ['savedAnswers', 'agreementVersions', 'formerly'] },
  },
  visits: {
    visitors: 'erased',
    exported: {
      order: ['inAt', 'id'],
      json: ['answers', 'agreementVersions', 'watchEntryIds', 'flags', 'hostReply'],
    },
  },
  visit_events: { visitors: 'erased', exported: { order: ['id'] } },
  invitations: {
    visitors: 'erased',
    exported: { order: ['validTo', 'id'], json: ['registration', 'attachments'] },
  },
  notifications: { visitors: 'erased', exported: { order: ['status', 'id'], json: ['payload'] } },
  print_jobs: { visitors: 'erased' },
  emergency_people: {
    visitors: 'erased',
    exported: {
      order: ['emergencyId', 'id'],
      through: ['emergencyId', 'emergencies'],
      only: ['emergencyId', 'id', 'aliasOf', 'userId', 'email', 'phone', 'person', 'state', 'reach'],
      json: ['person'],
    },
  },
  emergency_log: {
    visitors: 'erased',
    exported: { order: ['id'], through: ['emergencyId', 'emergencies'], json: ['entry'] },
  },

  watch_entries: { visitors: 'kept', exported: { order: ['search', 'id'], json: ['notifyUserIds'] } },
  watch_keys: { visitors: 'kept' },
  unsubscribes: { visitors: 'digests' },
  erased_keys: { visitors: 'digests' },
  erasure_chores: { visitors: 'erased' },

  accounts: { visitors: 'nothing' },
  users: {
    visitors: 'nothing',
    exported: {
      order: ['search', 'id'],
      only: [
        'id',
        'search',
        'name',
        'email',
        'phone',
        'department',
        'role',
        'buildingIds',
        'createdAt',
        'archivedAt',
      ],
      json: ['buildingIds'],
    },
  },
  ended_sessions: { visitors: 'nothing' },
  user_security: { visitors: 'nothing' },
  audit_entries: { visitors: 'nothing', exported: { order: ['at', 'id'] } },
  config_records: { visitors: 'nothing', exported: { order: ['id'], json: ['data'] } },
  agreement_versions: {
    visitors: 'nothing',
    exported: {
      order: ['agreementId', 'version'],
      through: ['agreementId', 'config_records'],
      json: ['data'],
    },
  },
  forms: { visitors: 'nothing', exported: { order: ['version'], json: ['data'] } },
  kiosks: {
    visitors: 'nothing',
    exported: { order: ['id'], only: ['id', 'entryPointId', 'buildingId', 'label', 'pairedAt', 'revokedAt'] },
  },
  emergencies: { visitors: 'nothing', exported: { order: ['id'] } },
  refusals: { visitors: 'nothing' },
  api_keys: { visitors: 'nothing' },
  inbound_receipts: { visitors: 'nothing' },
  directories: { visitors: 'nothing' },
  directory_members: { visitors: 'nothing' },
  visit_days: { visitors: 'nothing' },
  installation: { visitors: 'nothing' },
  commit_count: { visitors: 'nothing' },
};

/** The kinds of configuration that hold no secret. Integrations and webhooks do. */
export const EXPORTED_KINDS = [
  ...['buildings', 'entry-points', 'visitor-types', 'express-buttons', 'fields', 'agreements'],
  ...['posters', 'branding', 'alert-rules', 'privacy'],
];
