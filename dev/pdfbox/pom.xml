<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>
  <groupId>com.citelamp</groupId>
  <artifactId>desktop-page-reader</artifactId>
  <version>0</version>
  <packaging>pom</packaging>
  <description>What build.ts needs to compile and run the Android page reader on a desktop.</description>

  <dependencies>
    <dependency>
      <groupId>org.jetbrains.kotlin</groupId>
      <artifactId>kotlin-compiler-embeddable</artifactId>
      <version>2.3.21</version>
    </dependency>
    <dependency>
      <groupId>com.tom-roush</groupId>
      <artifactId>pdfbox-android</artifactId>
      <version>2.0.27.0</version>
      <type>aar</type>
    </dependency>
    <!-- The release that pdfbox-android is a port of. -->
    <dependency>
      <groupId>org.apache.pdfbox</groupId>
      <artifactId>pdfbox</artifactId>
      <version>2.0.27</version>
    </dependency>
    <!-- Built into Android. -->
    <dependency>
      <groupId>org.json</groupId>
      <artifactId>json</artifactId>
      <version>20250517</version>
    </dependency>
  </dependencies>

  <build>
    <directory>../../build/pdfbox</directory>
    <plugins>
      <plugin>
        <artifactId>maven-dependency-plugin</artifactId>
        <version>3.8.1</version>
        <configuration>
          <stripVersion>true</stripVersion>
        </configuration>
      </plugin>
    </plugins>
  </build>
</project>
