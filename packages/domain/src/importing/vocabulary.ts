import { normalizeText } from '../normalizeText';

/** Folds case, accents and punctuation, so that "Due_Date:" and "due date" compare equal. */
function normalizeTerm(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}

interface TermMatch<Meaning> {
  meaning: Meaning;
  /** The index of the term in its list. */
  rank: number;
}

/** Returns a function that looks up a text in `termsByMeaning`, whose terms are comma-separated. */
export function createVocabulary<Meaning extends string>(
  termsByMeaning: Record<Meaning, string>,
): (text: string) => TermMatch<Meaning> | undefined {
  const matchesByTerm = new Map<string, TermMatch<Meaning>>();
  for (const meaning in termsByMeaning) {
    termsByMeaning[meaning]
      .split(',')
      .forEach((term, rank) => matchesByTerm.set(normalizeTerm(term), { meaning, rank }));
  }
  return text => matchesByTerm.get(normalizeTerm(text));
}

export const findStage = createVocabulary({
  backlog: 'backlog, ideas, ideias',
  todo: `to do, open, new, not started, pending, a fazer, para fazer, aberto, aberta, pendente,
    não iniciado, não iniciada, tarefas pendentes, por hacer, tareas por hacer, pendiente, abierto,
    abierta, sin empezar, no iniciado, no iniciada`,
  done: `done, complete, completed, finished, closed, resolved, shipped, delivered, concluído,
    concluída, concluídos, concluídas, feito, feita, finalizado, finalizada, fechado, fechada,
    resolvido, entregue, pronto, hecho, hecha, completado, completada, terminado, terminada,
    cerrado, cerrada, resuelto, resuelta, listo`,
});

export function isDoneStatus(name: string): boolean {
  return findStage(name)?.meaning === 'done';
}

export const findPriority = createVocabulary({
  urgent:
    'urgent, highest, critical, blocker, very high, p0, p1, 1, urgente, crítica, crítico, muito alta, mais alta, muy alta, más alta',
  high: 'high, major, important, p2, 2, alta, alto, importante',
  medium: 'medium, normal, moderate, med, p3, 3, média, médio',
  low: 'low, lowest, minor, trivial, very low, p4, p5, 4, 5, baixa, baixo, muito baixa, mais baixa, baja, bajo, muy baja, más baja',
});

export const findFrequency = createVocabulary({
  daily: 'daily, every day, diária, diário, diariamente, todo dia, cada día',
  weekdays: 'weekdays, every weekday, every workday, dias úteis, días laborables',
  weekly: 'weekly, every week, semanal, toda semana, cada semana',
  biweekly: 'every two weeks, every 2 weeks, biweekly, quinzenal, quincenal',
  monthly: 'monthly, every month, mensal, mensual, todo mês, cada mes',
});

export const findYesOrNo = createVocabulary({
  yes: 'yes, y, true, x, 1, sim, s, verdadeiro, sí, verdadero',
  no: 'no, n, false, 0, não, falso',
});
