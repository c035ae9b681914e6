import type * as v from 'valibot';

/** Requires a schema for every key of `Value`, optional keys included, and for no other key. */
export type SchemaShape<Value> = { [Key in keyof Value]-?: v.GenericSchema<unknown, Value[Key]> };
