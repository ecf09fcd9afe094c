import type {
  Action,
  ActionContent,
  ActionStatus,
  Bounds,
  ChangeRequest,
  Day,
  ElementRef,
  Holding,
  Instant,
  Point,
  RegistryCopy,
} from '@xeira/domain';

export type StoredAction = Action &
  Readonly<{
    /** Hidden from the user. Once synced, the row stays so that no older copy can revive it. */
    deleted: boolean;
    /** The user has saved or finalised it since the registry last took its values. */
    edited: boolean;
    /** Firestore may hold a document for it. */
    uploadBegun: boolean;
    /** The request that is waiting for its verdict. */
    request: ChangeRequest | null;
    /** A registry copy that came while the request was unsettled, and waits for that verdict. */
    heldCopy: RegistryCopy | null;
  }>;

export type StoredHolding = Holding &
  Readonly<{
    withdrawn: boolean;
    lastDownloadedAt: Instant | null;
    unsentCount: number;
    rejectedCount: number;
  }>;

export type ActionFilter = Readonly<{
  status?: ActionStatus;
  typeCode?: string;
  from?: Day;
  to?: Day;
  search?: string;
  /** For a search word that is in some parcel's own name: the keys of that land. */
  landByWord?: readonly (readonly [word: string, elementKeys: readonly string[]])[];
  /** Recorded on any of these, by `elementKey`. */
  elementKeys?: readonly string[];
  localIds?: readonly string[];
  /** With a point in the bounds, or with none and drawn inside one of these elements. */
  drawnAt?: Readonly<{ bounds: Bounds; anchors: readonly string[] }>;
}>;

/** What is typed in each field. One with no entry takes its default, and an emptied one is ''. */
export type Entries = Readonly<Record<string, string | boolean>>;

/** The form as the user has typed it so far. */
export type ActionForm = Readonly<{
  localId: string;
  holdingId: string;
  /** The draft as it was when editing began. Null for a new action. */
  basedOn: ActionContent | null;
  typeCode: string | null;
  date: Day;
  elementRefs: readonly ElementRef[];
  point: (Point & Readonly<{ accuracyM: number | null }>) | null;
  /** By type, so that trying another type loses nothing and carries nothing across. */
  entriesByType: Readonly<Record<string, Entries>>;
  lineCount: number;
  notes: string;
}>;
