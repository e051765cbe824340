<svg hidden>
  <symbol id="icon-overview" viewBox="0 0 24 24"><path d="M4 4h7v9H4zM15 4h5v5h-5zM15 13h5v7h-5zM4 17h7v3H4z"/></symbol>
  <symbol id="icon-industries" viewBox="0 0 24 24"><path d="M3 20h18M5 20V4h9v16M14 10h5v10M8 8h3M8 12h3M8 16h3"/></symbol>
  <symbol id="icon-units" viewBox="0 0 24 24"><path d="M12 4 3 9l9 5 9-5zM3 14.5l9 5 9-5"/></symbol>
  <symbol id="icon-words" viewBox="0 0 24 24"><path d="M3 18 8 6l5 12M5 14h6M21 12v6M21 15a3 3 0 1 0-6 0 3 3 0 0 0 6 0"/></symbol>
  <symbol id="icon-dialogues" viewBox="0 0 24 24"><path d="M3 4h13v9H8l-5 4zM20 9h1v12l-4-3h-7v-1"/></symbol>
  <symbol id="icon-articles" viewBox="0 0 24 24"><path d="M5 3h14v18H5zM9 8h6M9 12h6M9 16h3"/></symbol>
  <symbol id="icon-dictionary" viewBox="0 0 24 24"><path d="M12 7C10 5 6 5 3 5v13c3 0 7 0 9 2 2-2 6-2 9-2V5c-3 0-7 0-9 2v13"/></symbol>
  <symbol id="icon-sign-out" viewBox="0 0 24 24"><path d="M10 4H4v16h6M10 12h11M17 8l4 4-4 4"/></symbol>
  <symbol id="icon-check" viewBox="0 0 24 24"><path d="M5 13l4 4L19 7"/></symbol>
  <symbol id="icon-warning" viewBox="0 0 24 24"><path d="M12 4 2.5 20h19zM12 10v4M12 17v.1"/></symbol>
  <symbol id="icon-search" viewBox="0 0 24 24"><path d="M17 10.5a6.5 6.5 0 1 0-13 0 6.5 6.5 0 0 0 13 0M15.5 15.5 20 20"/></symbol>
  <symbol id="icon-plus" viewBox="0 0 24 24"><path d="M12 5v14M5 12h14"/></symbol>
  <symbol id="icon-up" viewBox="0 0 24 24"><path d="M12 19V5M6 11l6-6 6 6"/></symbol>
  <symbol id="icon-down" viewBox="0 0 24 24"><path d="M12 5v14M6 13l6 6 6-6"/></symbol>
  <symbol id="icon-upload" viewBox="0 0 24 24"><path d="M12 15V4M7 9l5-5 5 5M4 16v4h16v-4"/></symbol>
  <symbol id="icon-download" viewBox="0 0 24 24"><path d="M12 4v11M7 10l5 5 5-5M4 16v4h16v-4"/></symbol>
  <symbol id="icon-remove" viewBox="0 0 24 24"><path d="M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13"/></symbol>
  <symbol id="icon-restore" viewBox="0 0 24 24"><path d="M8 5 4 9l4 4M4 9h11a5 5 0 0 1 0 10h-5"/></symbol>
  <symbol id="icon-audio" viewBox="0 0 24 24"><path d="M4 9v6h4l5 4V5L8 9zM17 9a4 4 0 0 1 0 6"/></symbol>
</svg>
