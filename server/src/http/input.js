// Route parameters that are checked against yup rules and listed in OpenAPI.
import { Body, Param, Query } from '@nestjs/common';
import { ApiBody, ApiParam, ApiQuery } from '@nestjs/swagger';
import { ValidationError } from 'yup';
import { idField } from '@zoneahead/core/schemas/fields';
import { toJsonSchema } from './openApi/jsonSchema.js';
import { Refusal } from './refusal.js';

const LONG_LIST = 1000;

// yup's own message for a wrong type prints the whole value back.
const wordFault = ({ type, message, params }) =>
  type === 'typeError' && message.includes('the final value was')
    ? `Expected ${params.type}`
    : message;

/** Each fault in a yup error, which holds one or several. */
export const faultsIn = error => (error.inner.length ? error.inner : [error]);

const toRefusal = error =>
  Refusal.ofFaults(
    faultsIn(error).map(fault => [fault.path || 'body', wordFault(fault)]),
  );

// Gathering every fault of a long list would overflow yup's stack.
const holdsLongList = value =>
  Object.values(Object(value)).some(
    field => Array.isArray(field) && field.length > LONG_LIST,
  );

/** The clean value without unknown keys, or a 400 that names the fields. */
export function checkInput(rules, value) {
  try {
    return rules.validateSync(value, {
      abortEarly: holdsLongList(value),
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    throw ValidationError.isError(error) ? toRefusal(error) : error;
  }
}

const pipeFor = rules => ({ transform: value => checkInput(rules, value) });

const documented = (parameter, notes) => (target, method, position) => {
  const descriptor = Object.getOwnPropertyDescriptor(target, method);
  notes.forEach(note => note(target, method, descriptor));
  parameter(target, method, position);
};

export const ValidBody = rules =>
  documented(Body(pipeFor(rules.required('Send a JSON body'))), [
    ApiBody({ schema: toJsonSchema(rules) }),
  ]);

export function ValidQuery(rules) {
  const { properties, required = [] } = toJsonSchema(rules);
  const notes = Object.entries(properties).map(([name, schema]) =>
    ApiQuery({ name, schema, required: required.includes(name) }),
  );
  return documented(Query(pipeFor(rules)), notes);
}

export const ValidId = (name = 'id') =>
  documented(Param(name, pipeFor(idField())), [
    ApiParam({ name, schema: { type: 'string', format: 'uuid' } }),
  ]);
