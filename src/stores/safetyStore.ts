import {create} from 'zustand';

import type {TargetType} from '../services/api/generated/types.gen';

export type TargetAuthor = {id: string; handle: string; isDeleted?: boolean};

export type ReportTarget = {
  targetType: TargetType;
  targetId: string;
  /** The user whom the sheet offers to block after the report. */
  author?: TargetAuthor;
};

type TermPrompt = {terms: string[]; onConfirm: () => void};

type SafetyState = {
  reportTarget: ReportTarget | null;
  termPrompt: TermPrompt | null;
};

/** The report sheet lives outside the lists, because a block unmounts the reported row. */
export const useSafetyStore = create<SafetyState>(() => ({
  reportTarget: null,
  termPrompt: null,
}));

export const openReportSheet = (reportTarget: ReportTarget): void =>
  useSafetyStore.setState({reportTarget});

export const closeReportSheet = (): void =>
  useSafetyStore.setState({reportTarget: null});

export const openTermPrompt = (termPrompt: TermPrompt): void =>
  useSafetyStore.setState({termPrompt});

export const closeTermPrompt = (): void =>
  useSafetyStore.setState({termPrompt: null});
