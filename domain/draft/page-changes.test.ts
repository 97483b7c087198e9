import fc from 'fast-check';

import { createPage } from '@/test/app/support/archive-fixtures';

import { INITIAL_SEND_DEFAULTS } from '../models/account';
import { type Draft, createDraft, draftSchema } from './draft';
import { findReadyPages } from './draft-job';
import * as pageChanges from './page-changes';
import { type RenderStep, applyRenderResult, planRenderSteps } from './render-steps';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 150 };
const ITEM = { id: 'item', kind: 'text', x: 0, y: 0, w: 1, h: 1 } as const;

function addSettings(draft: Draft) {
  return { draft, defaults: INITIAL_SEND_DEFAULTS, language: 'en' as const };
}

/** Each word of a text is one page, whose id is that word and its total rotation. */
function answerStep({ call, request }: RenderStep) {
  if (call === 'annotatePage')
    return { sourcePageCount: 1, pages: [createPage(`signed${request.pageId}`)] };
  const { source, rotation = 0, firstPageIndex = 0, pageLimit = 1 } = request;
  if (source.kind === 'page') {
    const [word, degrees] = source.pageId.split('_');
    return {
      sourcePageCount: 1,
      pages: [createPage(`${word}_${(Number(degrees) + rotation) % 360}`)],
    };
  }
  const words = 'text' in source ? source.text.split(' ') : [];
  const pages = words.map((word) => createPage(`${word}_${rotation}`));
  return {
    sourcePageCount: words.length,
    pages: pages.slice(firstPageIndex, firstPageIndex + pageLimit),
  };
}

function renderOneStep(draft: Draft, stepIndex = 0): Draft {
  const steps = planRenderSteps(addSettings(draft), new Set());
  if (steps.length === 0) return draft;
  const step = steps[stepIndex % steps.length];
  return applyRenderResult(draft, step, answerStep(step), 0);
}

function renderAll(draft: Draft): Draft {
  const nextDraft = renderOneStep(draft);
  return nextDraft === draft ? draft : renderAll(nextDraft);
}

function listSentPageIds(draft: Draft) {
  return findReadyPages(addSettings(renderAll(draft)))!.map(({ id }) => id);
}

const commandArbitrary = fc.record({
  name: fc.constantFrom('add', 'retype', 'move', 'rotate', 'edit', 'unedit', 'remove', 'render'),
  pageIndex: fc.nat(20),
  amount: fc.nat(4),
});

/** Any draft that a user can reach, with rendering interleaved in any order. */
const draftArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' }).map((commands) =>
  commands.reduce((draft, { name, pageIndex, amount }, index) => {
    const id = `id${index}`;
    const pageId = draft.pages[pageIndex % draft.pages.length]?.id ?? id;
    const text = Array.from({ length: amount + 1 }, (_, wordIndex) => `${id}w${wordIndex}`).join(
      ' ',
    );
    const edit = { items: [ITEM], overlay: { id, byteCount: 1 } };
    return {
      add: () => pageChanges.setPageText(draft, id, id, text),
      retype: () => pageChanges.setPageText(draft, pageId, id, text),
      move: () => pageChanges.movePage(draft, pageId, amount),
      rotate: () => pageChanges.rotatePage(draft, pageId),
      edit: () => pageChanges.setPageEdit(draft, pageId, edit),
      unedit: () => pageChanges.setPageEdit(draft, pageId, null),
      remove: () => pageChanges.removePage(draft, pageId),
      render: () => renderOneStep(draft, amount),
    }[name]();
  }, createDraft('draft')),
);

const draftAndIndexArbitrary = fc
  .tuple(draftArbitrary.map(renderAll), fc.nat())
  .filter(([draft]) => draft.pages.length > 0)
  .map(([draft, index]) => ({ draft, index: index % draft.pages.length }));

function assertForAll<Value>(arbitrary: fc.Arbitrary<Value>, check: (value: Value) => void) {
  fc.assert(fc.property(arbitrary, check), PROPERTY_OPTIONS);
}

test('every draft survives being stored', () => {
  assertForAll(draftArbitrary, (draft) => {
    expect(draftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
  });
});

test('every draft becomes ready, with no page twice', () => {
  assertForAll(draftArbitrary, (draft) => {
    const words = listSentPageIds(draft).map((id) => /id\d+w\d+/.exec(id)![0]);
    expect(new Set(words).size).toBe(words.length);
  });
});

test('a draft holds exactly the sources that its pages use', () => {
  assertForAll(draftArbitrary, ({ sources, pages }) => {
    expect(new Set(Object.keys(sources))).toEqual(new Set(pages.map(({ sourceId }) => sourceId)));
  });
});

test('undo restores a removed page exactly', () => {
  assertForAll(draftAndIndexArbitrary, ({ draft, index }) => {
    const { id } = draft.pages[index];
    expect(pageChanges.restorePage(pageChanges.removePage(draft, id), draft, id)).toEqual(draft);
  });
});

test('a rotation turns one sent page by 90 degrees, and changes no other', () => {
  assertForAll(draftAndIndexArbitrary, ({ draft, index }) => {
    const pageIds = listSentPageIds(draft);
    const turnedId = pageIds[index].replace(/\d+$/, (degrees) =>
      String((Number(degrees) + 90) % 360),
    );
    const turnedDraft = pageChanges.rotatePage(draft, draft.pages[index].id);
    expect(listSentPageIds(turnedDraft)).toEqual(pageIds.with(index, turnedId));
  });
});

test('removing an edit leaves the page turned as it was', () => {
  assertForAll(draftAndIndexArbitrary, ({ draft, index }) => {
    const uneditedDraft = pageChanges.setPageEdit(draft, draft.pages[index].id, null);
    expect(listSentPageIds(uneditedDraft)[index]).toBe(
      listSentPageIds(draft)[index].replace('signed', ''),
    );
  });
});

test('changed text is sent whole, whatever was done to its pages before', () => {
  assertForAll(draftAndIndexArbitrary, ({ draft, index }) => {
    const retypedDraft = pageChanges.setPageText(draft, draft.pages[index].id, 'new', 'newA newB');
    const words = listSentPageIds(retypedDraft).flatMap((id) => /new./.exec(id) ?? []);
    expect(words.sort()).toEqual(['newA', 'newB']);
  });
});

test('undo does not put a page into a different draft', () => {
  const sentDraft = pageChanges.setPageText(createDraft('sent'), 'page', 'source', 'Hello');
  expect(pageChanges.restorePage(createDraft('next'), sentDraft, 'page').pages).toEqual([]);
});
