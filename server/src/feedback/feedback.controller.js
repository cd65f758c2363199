import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { object } from 'yup';
import { feedbackRules } from '@zoneahead/core/schemas/feedback';
import {
  LARGEST_INTEGER,
  wholeNumberField,
} from '@zoneahead/core/schemas/fields';
import { AdminOnly, RateLimit, UserId } from '../http/access.js';
import { ExactlyOnce } from '../http/exactlyOnce.js';
import { ValidBody, ValidQuery } from '../http/input.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import * as sql from './feedback.sql.js';

const pageRules = object({
  before: wholeNumberField(1, LARGEST_INTEGER),
  limit: wholeNumberField(1, 200).default(50),
});

@Controller()
@Dependencies(Database, CLOCK)
export class FeedbackController {
  constructor(db, clock) {
    Object.assign(this, { db, clock });
  }

  @Post('feedback')
  @RateLimit({ name: 'feedback', tries: 20, seconds: 60 })
  @ExactlyOnce()
  @Bind(UserId(), ValidBody(feedbackRules))
  receive(userId, feedback) {
    const createdAt = new Date(this.clock.now());
    return sql.insertFeedback(this.db, { ...feedback, userId, createdAt });
  }

  /** Newest first. `next` is the following page's `before`, or null. */
  @Get('admin/feedback')
  @AdminOnly()
  @Bind(ValidQuery(pageRules))
  async read({ before, limit }) {
    const rows = await sql.listFeedback(this.db, { before, limit: limit + 1 });
    const feedback = rows.slice(0, limit);
    return { feedback, next: rows.length > limit ? feedback.at(-1).id : null };
  }
}
