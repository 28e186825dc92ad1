/* Stand-ins for the iOS fonts. The first installed face of each list is used. */
@font-face {
  font-family: Thonburi;
  src: local('Thonburi'), local('Sarabun'), local('Loma'), local('Leelawadee UI');
  unicode-range: U+0E00-0E7F;
  size-adjust: 95%;
}

@font-face {
  font-family: Thonburi;
  font-weight: 600 900;
  src:
    local('Thonburi Bold'), local('Sarabun Bold'), local('Loma Bold'), local('Leelawadee UI Bold');
  unicode-range: U+0E00-0E7F;
  size-adjust: 95%;
}

:root {
  --font: Thonburi, -apple-system, BlinkMacSystemFont, Inter, 'Segoe UI', sans-serif;
  color-scheme: light dark;
  font-family: var(--font);
  line-break: strict;
  -webkit-font-smoothing: antialiased;
}
