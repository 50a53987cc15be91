import { LIMITS } from '@footprint/core/contract/limits';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { Refusal } from '../refusal';

const parse = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 8, fieldSize: 4096 },
}).single('file');

/** Holds the one file in memory, so that a refused upload leaves nothing on the disk. */
export const readUpload: RequestHandler = (request, response, next) =>
  parse(request, response, (error?: unknown) => {
    if (!error) return next();
    const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    next(new Refusal(tooLarge ? 'file_too_large' : 'malformed_request'));
  });
