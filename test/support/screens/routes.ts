import { readFileSync, readdirSync } from 'node:fs';
import ts from 'typescript';

const AREAS = 'src/screens';

export interface Route {
  name: string;
  path: string;
}

function routesIn(node: ts.Node): Route[] {
  if (ts.isObjectLiteralExpression(node)) {
    const { name, path } = Object.fromEntries(
      node.properties
        .filter(ts.isPropertyAssignment)
        .flatMap(({ name: key, initializer: value }) =>
          ts.isStringLiteral(value) ? [[key.getText(), value.text]] : [],
        ),
    );
    if (name && path) return [{ name, path }];
  }
  return node.getChildren().flatMap(routesIn);
}

/** Read from the areas' route tables as text, since they import React Native. */
export const routes = readdirSync(AREAS).flatMap(area => {
  const file = `${AREAS}/${area}/index.ts`;
  const text = readFileSync(file, 'utf8');
  return routesIn(
    ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true),
  );
});
