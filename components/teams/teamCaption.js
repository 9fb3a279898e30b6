export const teamCaption = ({ season, playersPerSide }) =>
    [season, `${playersPerSide} a side`].filter(Boolean).join(" · ");
