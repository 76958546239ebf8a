const LATE_AFTER_DAYS = 8;
const MILLISECONDS_PER_DAY = 86_400_000;

export function flagIfLate(context) {
  const ageInDays = (Date.parse(context.timestamp) - Date.parse(context.occurredAt)) / MILLISECONDS_PER_DAY;
  if (ageInDays > LATE_AFTER_DAYS) {
    context.addFlag('late', `It reached the office ${Math.floor(ageInDays)} days after it was made.`);
  }
}
