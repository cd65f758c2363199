import { Module } from '@nestjs/common';
import { ReminderRound } from './reminderRound.js';

@Module({ providers: [ReminderRound] })
export class RemindersModule {}
