import type { Response } from 'express';

/** Outcome of a POST that is idempotent by id. `isCreated` is false for a repeat. */
export interface CreateResult<Item> {
  record: Item;
  isCreated: boolean;
}

export function sendCreateResult(response: Response, result: CreateResult<object>): void {
  response.status(result.isCreated ? 201 : 200).json(result.record);
}
