export const withRecord = (data, table, id, record) => ({ ...data, [table]: { ...data[table], [id]: record } });

export const withoutRecords = (data, table, ids) => (
    { ...data, [table]: Object.fromEntries(Object.entries(data[table]).filter(([ id ]) => !ids.includes(id))) }
);

export const refused = (reason, details) => ({ ok: false, reason, ...details });
