import { RuleError } from '@roadtill/core';
import { quoteCell } from './cells/cellText.js';

/** The questions that a file raises, each with the user's answer if there is one. */
export class QuestionList {
  items = [];

  constructor(answers) {
    this.answers = answers;
  }

  get hasUnanswered() {
    return this.items.some(({ value }) => value === null);
  }

  /** An answer to "decimal" also answers "decimal.price". */
  getAnswer(id, allowedValues) {
    const answer = this.answers[id] ?? this.answers[id.split('.')[0]];
    if (answer === undefined || allowedValues.includes(answer)) return answer;
    throw new RuleError('invalid', `${quoteCell(answer)} is not one of the choices: ${allowedValues.join(', ')}.`);
  }

  /** Records `{ id, title, message?, options, field?, changesColumns? }`. Returns the answer, the default or null. */
  ask({ defaultValue = null, ...question }) {
    const allowedValues = question.options.map(({ value }) => value);
    const value = this.getAnswer(question.id, allowedValues) ?? defaultValue;
    this.items.push({ ...question, value });
    return value;
  }
}
