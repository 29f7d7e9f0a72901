import { createPdfFileName } from './pdf-file-name';

test.each([
  ['Emergency plan', 'Tideover-Emergency-plan-2027-01-10.pdf'],
  ['Σχέδιο έκτακτης ανάγκης', 'Tideover-Σχέδιο-έκτακτης-ανάγκης-2027-01-10.pdf'],
  ['Plan d’urgence', 'Tideover-Plan-d-urgence-2027-01-10.pdf'],
  ['../a/b: "c"? #1%', 'Tideover-a-b-c-1-2027-01-10.pdf'],
])('names the file for the title %s', (title, expectedName) => {
  expect(createPdfFileName(title, '2027-01-10')).toBe(expectedName);
});
