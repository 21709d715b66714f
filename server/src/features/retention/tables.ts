export {};

declare module '../../platform/database/tables' {
  interface Tables {
    purges: { location_id: string; org_id: string; count: number };
    visit_selections: {
      user_id: string;
      org_id: string;
      id: string;
      visit_ids: string[];
    };
  }
}
