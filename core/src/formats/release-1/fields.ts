import { z } from 'zod';

// This folder describes what release 1 stored. It imports nothing that lives on, and its schemas never change.

const figure = z.number('must be a number').max(1e9, 'is too large');

export const aboveZero = figure.gt(0, 'must be greater than 0');
export const zeroOrMore = figure.min(0, 'must be 0 or more');

export const text = (most: number): z.ZodString =>
  z.string('must be text').max(most, `must be at most ${most} characters`);
export const id = text(200).min(1, 'must not be empty');
