export function describeTerms({ termsDays }) {
  return termsDays > 0 ? `Net ${termsDays}` : 'Due on delivery';
}
