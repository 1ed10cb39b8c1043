import type { Command, CommandOutcome } from '@tidelane/domain/commands/protocol';
import type { Receipt } from '@tidelane/domain/model/receipt';

export interface CommandRecord {
  command: Pick<Command, 'id' | 'type' | 'payload'>;
  /** Every decision that the server returned, those in lost replies included. */
  outcomes: Receipt['outcome'][];
}

export function isApplied(record: CommandRecord): boolean {
  return record.outcomes[0]?.status === 'applied';
}

/** What the clients issued and the server answered, recorded outside the code under test. */
export class SoakLog {
  readonly recordsById = new Map<string, CommandRecord>();
  readonly faultCounts = {
    'dropped requests': 0,
    'lost replies': 0,
    'duplicated requests': 0,
    'delayed requests or replies': 0,
    'offline periods': 0,
    'client crashes': 0,
    'skewed clocks': 0,
    'Functions restarts': 0,
    'server failures': 0,
  };

  recordCommand(command: CommandRecord['command']): void {
    this.recordsById.set(command.id, { command, outcomes: [] });
  }

  recordOutcomes(commands: Command[], outcomes: CommandOutcome[]): void {
    commands.forEach(({ id }, index) => {
      const outcome = outcomes[index];
      if (outcome?.status === 'failed') this.faultCounts['server failures'] += 1;
      else if (outcome) this.recordsById.get(id)?.outcomes.push(outcome);
    });
  }

  listRecords(): CommandRecord[] {
    return [...this.recordsById.values()];
  }
}
