import type { z } from 'zod';
import type { ErrorCode } from './errors';

/** Who may call. `account` is any sign-in; `viewer` leaves out accounts that are waiting to be deleted. */
export type Role = 'anyone' | 'account' | 'viewer' | 'editor';

/** The one declaration behind an endpoint's role check, validation, OpenAPI entry and typed client. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  role: Role;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is the bytes of one file instead of JSON. */
  file?: { maxBytes: number };
  /** Left out for an answer with no content. Fields that it does not name are never sent. */
  output?: z.ZodType;
  errors?: readonly ErrorCode[];
}

export const endpoint = <const E extends Endpoint>(declaration: E): E => declaration;

type InputPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type Input<E extends Endpoint> = { [Part in keyof E as Part & InputPart]: z.input<E[Part]> };

/** What a handler receives, after validation. */
export type ValidInput<E extends Endpoint> = { [Part in keyof E as Part & InputPart]: z.output<E[Part]> };

/** What a handler returns. */
export type Result<E extends Endpoint> = E extends { output: z.ZodType } ? z.output<E['output']> : void;

/** What a caller gets: the result as JSON carries it, with timestamps as text. */
export type Answer<E extends Endpoint> = E extends { output: z.ZodType } ? z.input<E['output']> : void;
