/** Returns the target's new score. Arithmetic wraps at 32 bits, and a zero divisor changes nothing. */
export function applyScoreOperator(operator: string, score: number, operand: number): number {
  switch (operator) {
    case '=':
    case '><':
      return operand | 0;
    case '+=':
      return (score + operand) | 0;
    case '-=':
      return (score - operand) | 0;
    case '*=':
      return Math.imul(score, operand);
    case '/=':
      return operand === 0 ? score : (score / operand) | 0;
    case '%=':
      return operand === 0 ? score : (score % operand) | 0;
    case '<':
      return Math.min(score, operand);
    case '>':
      return Math.max(score, operand);
    default:
      throw new RangeError(`operator must be a scoreboard operator, got ${operator}`);
  }
}
