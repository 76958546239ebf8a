import { LIMITS, RuleError } from '@roadtill/core';
import { useState } from 'react';
import { useClient, useServices } from '../../store/index.js';

// Systems disagree on the type of a CSV file. An .xls can be picked, so that the server can say what to do with it.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
const NO_CHOICES = { mapping: {}, answers: {} };

const omitKeys = (object, keys) => Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));

/** Holds the picked file, the user's column choices and answers, and the server's reading of the file under them. */
export function useFileReading(kind) {
  const client = useClient();
  const { files } = useServices();
  const [{ file, choices, reading }, setState] = useState({});
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState(null);

  async function readFile(pickedFile, newChoices) {
    setIsReading(true);
    setError(null);
    try {
      if (pickedFile.size > LIMITS.importBytes) {
        throw new RuleError(
          'limit_exceeded',
          `A file to import can be at most ${LIMITS.importBytes / 1024 / 1024} MB.`,
        );
      }
      const content = {
        name: pickedFile.name,
        mimeType: 'application/octet-stream',
        bytes: pickedFile.bytes ?? (await pickedFile.readBytes()),
      };
      const newReading = await client.api.upload(`/imports/${kind}/read`, content, {
        choices: JSON.stringify(newChoices),
      });
      setState({ file: content, choices: newChoices, reading: newReading });
      return newReading;
    } catch (cause) {
      setError(cause);
      return null;
    } finally {
      setIsReading(false);
    }
  }

  async function pickFile() {
    const pickedFile = await files.pick({ mimeTypes: MIME_TYPES });
    if (pickedFile) await readFile(pickedFile, NO_CHOICES);
  }

  function chooseColumns(fieldName, columnIds) {
    // An answer about the previous column says nothing about the new one.
    const staleIds = reading.questions.filter(({ field }) => field === fieldName).map(({ id }) => id);
    setState({
      file,
      choices: {
        mapping: { ...choices.mapping, [fieldName]: columnIds },
        answers: omitKeys(choices.answers, staleIds),
      },
      reading: {
        ...reading,
        mapping: { ...reading.mapping, [fieldName]: columnIds },
        mappingErrors: omitKeys(reading.mappingErrors, [fieldName]),
        questions: reading.questions.filter(({ id }) => !staleIds.includes(id)),
        rows: null,
      },
    });
  }

  function answerQuestion({ id, changesColumns }, value) {
    if (changesColumns) {
      readFile(file, { mapping: {}, answers: { sheet: choices.answers.sheet, [id]: value } });
      return;
    }
    const questions = reading.questions.map((question) => (question.id === id ? { ...question, value } : question));
    setState({
      file,
      choices: { ...choices, answers: { ...choices.answers, [id]: value } },
      reading: { ...reading, questions, rows: null },
    });
  }

  /** Resolves to the reading under the current choices, or to null if the request failed. */
  async function getCurrentReading() {
    return reading.rows ? reading : readFile(file, choices);
  }

  return {
    fileName: file?.name,
    reading,
    isReading,
    error,
    pickFile,
    chooseColumns,
    answerQuestion,
    getCurrentReading,
  };
}
