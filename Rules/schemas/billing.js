import { z } from 'zod';
import { TEST_CARDS } from '../billing/status.js';
import { cents, oneOf } from './fields.js';

export const acceptedAmountSchema = z.object({
  expectedAmount: cents('The expected amount').optional(),
});

export const planChoiceSchema = acceptedAmountSchema.extend({
  planId: oneOf('Plan', ['four', 'seven', 'unlimited']),
  when: oneOf('when', ['now', 'renewal']).optional(),
});

export const paymentMethodSchema = z.object({ testCard: oneOf('Test card', TEST_CARDS) });
