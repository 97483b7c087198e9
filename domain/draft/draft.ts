import * as z from 'zod/v3';

import { errorResponseSchema } from '../api/errors';
import { type SendDefaults, sendOptionsSchema } from '../models/account';
import { annotationSchema, pageSchema } from '../models/document';
import { photoAdjustmentSchema } from '../models/page-source';
import { type Language, countSchema, idSchema, rotationSchema } from '../models/primitives';
import { signatureDrawingSchema } from '../models/signature';

/** `id` is both the file's name on the device and its upload id. */
const draftFileSchema = z.object({ id: idSchema, byteCount: countSchema });
export type DraftFile = z.infer<typeof draftFileSchema>;

const sourceBaseSchema = z.object({
  /** A change of content gives a new id, so a page rendered from an id is never stale. */
  id: idSchema,
  /** False until the server has counted the pages; until then one page stands for all of them. */
  isCounted: z.boolean(),
});

const draftSourceSchema = z.discriminatedUnion('kind', [
  sourceBaseSchema.extend({
    kind: z.literal('file'),
    file: draftFileSchema,
    fileName: z.string(),
    isImage: z.boolean(),
  }),
  sourceBaseSchema.extend({
    kind: z.literal('photo'),
    file: draftFileSchema,
    adjustment: photoAdjustmentSchema,
    /** A PNG made on the device, shown until the server's page is ready. */
    previewFileId: idSchema.nullable(),
  }),
  sourceBaseSchema.extend({ kind: z.literal('text'), text: z.string() }),
  /** A page carried over from a sent or received fax. */
  sourceBaseSchema.extend({ kind: z.literal('page'), page: pageSchema }),
]);
export type DraftSource = z.infer<typeof draftSourceSchema>;

const editItemSchema = annotationSchema.extend({
  drawing: signatureDrawingSchema.optional(),
  /** The turn of the page at which the item is upright. Its box is measured on that turned page. */
  viewRotation: rotationSchema.optional(),
});
export type EditItem = z.infer<typeof editItemSchema>;

export const pageEditSchema = z.object({
  items: z.array(editItemSchema),
  /** A PNG of the items that covers the whole page. */
  overlay: draftFileSchema,
  /** A turn made after the edit. It applies to the flattened page, so items turn with the paper. */
  rotation: rotationSchema,
});
export type PageEdit = z.infer<typeof pageEditSchema>;

const draftPageSchema = z.object({
  id: idSchema,
  sourceId: idSchema,
  sourcePageIndex: countSchema,
  /** Applied before `edit`. */
  rotation: rotationSchema,
  edit: pageEditSchema.nullable(),
});
export type DraftPage = z.infer<typeof draftPageSchema>;

export const refusalReasonSchema = z.enum([
  'file_empty',
  'file_unsupported',
  'file_damaged',
  'file_password_protected',
  'too_many_pages',
  'too_many_bytes',
  'too_many_pixels',
  'render_timeout',
  /** The file could not be read, or the device is full. The others are API error codes. */
  'copy_failed',
]);

const refusalSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  reason: refusalReasonSchema,
  details: errorResponseSchema.shape.error.shape.details,
});
/** Why a file was not attached. */
export type Refusal = z.infer<typeof refusalSchema>;

export const conflictSchema = z.enum([
  'already_submitted',
  'job_already_started',
  'job_cancelled',
  'not_found',
]);
export type Conflict = z.infer<typeof conflictSchema>;

export const draftSchema = z.object({
  /** The `faxId` of `submitFax`, so one draft can never become two faxes. */
  id: idSchema,
  /** E.164. */
  recipients: z.array(z.string()),
  /** Typed but not yet made a chip. */
  recipientText: z.string(),
  /** Null follows the account's default. */
  country: z.string().nullable(),
  sources: z.record(z.string(), draftSourceSchema),
  /** In sending order, without the cover. */
  pages: z.array(draftPageSchema),
  /** The server's pages, by the keys of render-keys.ts. */
  renderedPages: z.record(z.string(), pageSchema),
  /** When the oldest of `renderedPages` was rendered. */
  firstRenderedAt: z.number().nullable(),
  refusals: z.array(refusalSchema),
  hasCover: z.boolean(),
  coverText: z.string(),
  /** Only what the user changed; the rest follows the account's defaults. */
  options: sendOptionsSchema.partial(),
  scheduledAt: z.number().nullable(),
  replyToId: idSchema.nullable(),
  /** The scheduled job that this draft replaces, as it was when the edit began. */
  editedJob: z
    .object({ faxId: idSchema, version: countSchema, scheduledAt: z.number().nullable() })
    .nullable(),
  /** True from the first send on: the server may have accepted one whose answer was lost. */
  wasSubmitted: z.boolean(),
  /** Why this draft became a new fax. It blocks Send until the user has acknowledged it. */
  conflict: conflictSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** A draft, with the settings that complete it. */
export interface DraftWithSettings {
  draft: Draft;
  defaults: SendDefaults;
  /** The language of the cover page. */
  language: Language;
}

export function createDraft(id: string): Draft {
  return {
    id,
    recipients: [],
    recipientText: '',
    country: null,
    sources: {},
    pages: [],
    renderedPages: {},
    firstRenderedAt: null,
    refusals: [],
    hasCover: false,
    coverText: '',
    options: {},
    scheduledAt: null,
    replyToId: null,
    editedJob: null,
    wasSubmitted: false,
    conflict: null,
  };
}

/** Returns true when discarding the draft would lose something that the user entered. */
export function hasDraftContent(draft: Draft): boolean {
  return (
    draft.pages.length > 0 ||
    draft.recipients.length > 0 ||
    draft.recipientText.trim() !== '' ||
    (draft.hasCover && draft.coverText.trim() !== '')
  );
}

export function findPage(draft: Draft, pageId: string): DraftPage | undefined {
  return draft.pages.find((page) => page.id === pageId);
}

export function findPageSource(draft: Draft, pageId: string): DraftSource | undefined {
  const page = findPage(draft, pageId);
  return page && draft.sources[page.sourceId];
}

/** Includes the cover. */
export function countPages(draft: Draft): number {
  return draft.pages.length + (draft.hasCover ? 1 : 0);
}

export function countSourceBytes(draft: Draft): number {
  return Object.values(draft.sources).reduce(
    (sum, source) => sum + ('file' in source ? source.file.byteCount : 0),
    0,
  );
}

/** Returns the ids of all files on the device that the draft refers to. */
export function listFileIds(draft: Draft): string[] {
  const sourceFileIds = Object.values(draft.sources).flatMap((source) => [
    'file' in source ? source.file.id : null,
    source.kind === 'photo' ? source.previewFileId : null,
  ]);
  const overlayIds = draft.pages.map((page) => page.edit?.overlay.id ?? null);
  return [...sourceFileIds, ...overlayIds].filter((id) => id !== null);
}
