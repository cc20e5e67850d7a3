import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The pending code of an address and its wrong attempts, which outlast a resend. */
@Entity('sign_in_challenges')
export class SignInChallenge {
  @PrimaryColumn('text')
  addressHash: string;

  @Column('text')
  codeHash: string;

  @Column('timestamptz')
  codeExpiresAt: Date;

  @Column('integer', { default: 0 })
  wrongAttemptCount: number;

  @Column('timestamptz', { default: () => 'now()' })
  wrongAttemptsExpireAt: Date;
}
