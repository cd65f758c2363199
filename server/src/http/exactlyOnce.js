import {
  applyDecorators,
  Dependencies,
  Injectable,
  UseInterceptors,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { from, lastValueFrom } from 'rxjs';
import { object } from 'yup';
import { idField } from '@zoneahead/core/schemas/fields';
import { SessionsService } from '../accounts/sessions.service.js';
import { Database } from '../platform/database.js';
import { callerIn } from './access.js';
import { checkInput } from './input.js';

const HEADER = 'idempotency-key';
const headerRules = object({ [HEADER]: idField() });

@Injectable()
@Dependencies(Database, SessionsService)
class ReplayShield {
  constructor(db, sessions) {
    Object.assign(this, { db, sessions });
  }

  intercept(context, next) {
    const { userId, headers } = context.switchToHttp().getRequest();
    const writeId = headers[HEADER];
    checkInput(headerRules, { [HEADER]: writeId });
    const apply = () => lastValueFrom(next.handle());
    return from(
      // Locking the account first keeps a write from deadlocking its deletion.
      this.sessions.whileOpen(callerIn(context), () =>
        writeId ? this.applyOnce([userId, writeId], apply) : apply(),
      ),
    );
  }

  async applyOnce(key, apply) {
    // A concurrent copy waits here until the first commits or rolls back.
    const { rowCount: isFirst } = await this.db.query(
      `INSERT INTO applied_writes (user_id, write_id) VALUES ($1, $2)
       ON CONFLICT DO NOTHING`,
      key,
    );
    if (!isFirst) {
      const first = await this.db.row(
        'SELECT reply FROM applied_writes WHERE user_id = $1 AND write_id = $2',
        key,
      );
      return first.reply;
    }
    const reply = await apply();
    await this.db.query(
      'UPDATE applied_writes SET reply = $3 WHERE user_id = $1 AND write_id = $2',
      [...key, JSON.stringify(reply)],
    );
    return reply;
  }
}

/**
 * For writes that the phone queues. The route runs in one transaction, and a
 * repeat of its Idempotency-Key gets the first reply. It holds a connection,
 * so it must not wait for an outside service.
 */
export const ExactlyOnce = () =>
  applyDecorators(
    UseInterceptors(ReplayShield),
    ApiHeader({
      name: 'Idempotency-Key',
      required: false,
      description: 'A UUID. A repeat changes nothing and gets the first reply.',
    }),
  );
