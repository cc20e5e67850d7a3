/* react-native-web ignores a switch's thumbColor while it is on. */
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: #fefefe !important;
}

/* On a phone, a covered screen keeps its layout. Without one, its lists would measure zero and render every item. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
