import { z } from 'zod';
import { invalidInput, Refusal } from './refusal.js';
import { parseInput } from './schemas.js';

export const file = z.custom(Buffer.isBuffer, 'must be a file').meta({ type: 'string', format: 'binary' });

/** Reads a multipart request into memory, so that a refused upload leaves nothing behind. */
export async function readForm(request, schema) {
  const form = {};
  try {
    for await (const part of request.parts()) {
      form[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal('image_too_heavy');
    throw invalidInput('form', error.message);
  }
  return parseInput(schema, form);
}
