import { expect, it } from 'vitest';

import { DEFAULT_LIST_PARAMS, parseListParams, serializeListParams } from './patient-list-params';

it('restores every parameter from its URL', () => {
  const params = {
    search: 'O’Neil & co',
    filter: 'unread',
    status: 'active',
    staffId: '0b6f6a52-5d0c-4c53-9a43-0f0e5c1d7a11',
    sort: 'name',
    direction: 'asc',
    cursors: ['second', 'third'],
  };

  expect(parseListParams(serializeListParams(params))).toEqual(params);
});

it('writes no parameters for the default list', () => {
  expect(serializeListParams(DEFAULT_LIST_PARAMS).toString()).toBe('');
});

it('opens the default list when a parameter is invalid', () => {
  expect(parseListParams(new URLSearchParams('status=archived'))).toEqual(DEFAULT_LIST_PARAMS);
});
