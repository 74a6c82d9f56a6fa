pre-commit:
  piped: true
  commands:
    format:
      priority: 1
      glob: "*.{ts,tsx,js,mjs,mts,json,md,yml,html}"
      run: npx prettier --write {staged_files}
      stage_fixed: true
    lint:
      priority: 2
      glob: "*.{ts,tsx,js,mjs,mts}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
