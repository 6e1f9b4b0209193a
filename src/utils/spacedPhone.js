// "+8613800138000" as people write it: "138 0013 8000".
export const spacedPhone = (phone) => phone.replace(/^(?:\+86)?(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3');
